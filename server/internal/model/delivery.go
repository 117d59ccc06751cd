package model

// DeliveryKind is the channel and priority class of a delivery.
type DeliveryKind string

// The delivery kinds. Job alerts are pushes too, but come in thousands and are less urgent.
const (
	DeliveryPush       DeliveryKind = "push"
	DeliveryJobAlert   DeliveryKind = "job_alert"
	DeliveryReportMail DeliveryKind = "report_mail"
)
