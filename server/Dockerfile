FROM golang:1.26.8-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /rozkaam-server ./cmd/server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /rozkaam-server /rozkaam-server
# Publish only 8080. Port 9090 serves the metrics without authentication.
ENV METRICS_ADDR=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/rozkaam-server"]
CMD ["serve"]
