package model

// Trade is a kind of work.
type Trade string

// The values of Trade.
const (
	TradeMason       Trade = "mason"
	TradeHelper      Trade = "helper"
	TradeCarpenter   Trade = "carpenter"
	TradeElectrician Trade = "electrician"
	TradePlumber     Trade = "plumber"
	TradePainter     Trade = "painter"
	TradeWelder      Trade = "welder"
	TradeTiler       Trade = "tiler"
	TradeBarBender   Trade = "bar_bender"
	TradeDriver      Trade = "driver"
	TradeCleaner     Trade = "cleaner"
	TradeOther       Trade = "other"
)

// IsConstruction reports whether the trade counts as construction work.
func (t Trade) IsConstruction() bool {
	return t != TradeDriver && t != TradeCleaner && t != TradeOther
}
