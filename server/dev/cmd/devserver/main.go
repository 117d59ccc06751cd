// Command devserver runs the real server with fake providers and sample data.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"golang.org/x/crypto/bcrypt"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/dev/seed"
	"rozkaam/server/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redis.Close()
		redisURL = "redis://" + redis.Addr()
	}
	settings, err := loadSettings(redisURL)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	database, err := openDatabase(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := prepareDatabase(ctx, settings.Database.URL, database); err != nil {
		return err
	}

	sms, push := fakes.NewSMSGateway(logger), fakes.NewPushSender(logger)
	aadhaar := fakes.NewAadhaarProvider(settings.Database.URL, logger)
	application, err := app.New(app.Options{
		Config:     settings,
		Store:      database,
		Providers:  app.Providers{SMS: sms, Aadhaar: aadhaar, Push: push, Mail: fakes.MailSender{Logger: logger}},
		BcryptCost: bcrypt.MinCost,
		Logger:     logger,
		Now:        time.Now,
	})
	if err != nil {
		return err
	}
	application.Handler = addDevRoutes(application.Handler, devRoutes{"/dev/sms": sms, "/dev/aadhaar": aadhaar, "/dev/push": push})
	listeners, err := application.Listen(ctx)
	if err != nil {
		return fmt.Errorf("%w\nStop the other program on this port, or set HTTP_ADDR and EXPO_PUBLIC_API_URL", err)
	}
	printInstructions(settings.PublicBaseURL)
	return application.Serve(ctx, listeners)
}

func printInstructions(baseURL string) {
	fmt.Printf(`
RozKaam dev server: %[1]s

  Sign in with any mobile number, such as 98765 43210. No SMS is sent: the code is
  printed here and served at %[1]s/dev/sms?phone=9876543210
  %[4]s belongs to an employer, so the worker app refuses it.
  Partner API key: %[2]s    Moderation API key: %[3]s

`, baseURL, partnerKey, moderatorKey, seed.EmployerPhone)
}
