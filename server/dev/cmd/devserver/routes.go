package main

import (
	"net/http"
)

// devRoutes maps a path to the fake that serves it.
type devRoutes map[string]http.Handler

// addDevRoutes serves routes beside api, and lets the browser preview call both from its own origin.
func addDevRoutes(api http.Handler, routes devRoutes) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		fake, isDevRoute := routes[request.URL.Path]
		switch {
		case request.Method == http.MethodOptions:
			header.Set("Access-Control-Allow-Methods", "*")
			header.Set("Access-Control-Allow-Headers", "Authorization, *")
			header.Set("Access-Control-Max-Age", "7200")
			writer.WriteHeader(http.StatusNoContent)
		case isDevRoute:
			fake.ServeHTTP(writer, request)
		default:
			api.ServeHTTP(writer, request)
		}
	})
}
