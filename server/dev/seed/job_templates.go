package seed

import "rozkaam/server/internal/model"

type jobTemplate struct {
	trade        model.Trade
	dailyWage    int
	durationDays int
	title        string
	description  string
}

// Every third template is for a mason, so that Delhi has enough jobs for a wage guide.
var jobTemplates = []jobTemplate{
	{model.TradeMason, 950, 6, "Brickwork for a boundary wall",
		"A 40-metre wall, 6 feet high. Bricks and mortar are at the site. Bring your own tools. Paid every evening."},
	{model.TradeHelper, 600, 10, "साइट पर हेल्पर चाहिए",
		"मसाला बनाना और ईंट पहुँचाना है। चाय और दोपहर का खाना मिलेगा। पैसा रोज़ शाम को।"},
	{model.TradeElectrician, 1000, 4, "Wiring for a two-room flat",
		"Concealed wiring, switch boards and fan points. Material is provided."},
	{model.TradeMason, 900, 12, "दो मंज़िल मकान का प्लास्टर",
		"अंदर और बाहर का प्लास्टर। पाड़ लगी हुई है। हर शनिवार हिसाब होगा।"},
	{model.TradePlumber, 950, 3, "Bathroom pipes and fittings",
		"Replace the pipes in two bathrooms and fit taps and a geyser. Paid when each day ends."},
	{model.TradePainter, 850, 8, "घर की पुट्टी और पेंट",
		"तीन कमरों में पुट्टी, प्राइमर और दो कोट पेंट। सामान हमारा रहेगा।"},
	{model.TradeMason, 1050, 20, "Block work on the third floor",
		"AAC block walls for four flats. One helper for each mason. Helmets and belts are provided. Paid weekly."},
	{model.TradeCarpenter, 1100, 9, "Kitchen cabinets and two doors",
		"Plywood cabinets with laminate, and fitting of two flush doors. A cutter is at the site."},
	{model.TradeTiler, 1000, 7, "फ़र्श पर टाइल लगाना",
		"लगभग 900 वर्ग फ़ुट में 2x2 की टाइल। कटर साथ लाएँ।"},
	{model.TradeMason, 850, 2, "छत की मरम्मत",
		"छत की दरारें भरनी हैं और मुंडेर ठीक करनी है। पैसा उसी दिन मिलेगा।"},
	{model.TradeWelder, 1050, 5, "Gate and window grills",
		"One main gate and six grills. The welding machine and a face shield are provided."},
	{model.TradeBarBender, 950, 14, "लेंटर के लिए सरिया बाँधना",
		"बीम और स्लैब का सरिया काटना, मोड़ना और बाँधना। साइट पर रहने की जगह है।"},
	{model.TradeMason, 1000, 15, "Foundation work for a shop",
		"Footings, plinth and brickwork up to the lintel. Drinking water and shade are at the site."},
	{model.TradeHelper, 650, 1, "Unload sand and cement",
		"Two trucks, carried to the first floor. Gloves and masks are provided. Paid the same day."},
	{model.TradeDriver, 800, 25, "छोटा टेम्पो चलाने के लिए ड्राइवर",
		"गोदाम से साइट तक सामान पहुँचाना है। लाइसेंस ज़रूरी है।"},
	{model.TradeMason, 900, 4, "पानी की टंकी की चिनाई",
		"ज़मीन के नीचे 5,000 लीटर की टंकी। खुदाई हो चुकी है।"},
	{model.TradeCleaner, 550, 3, "Cleaning after construction",
		"Floors, windows and stairs of a new four-storey building. Cleaning supplies are provided."},
	{model.TradeOther, 700, 2, "पार्क में पौधे लगाना",
		"गड्ढे खोदकर 120 पौधे लगाने हैं। औज़ार मिलेंगे।"},
}
