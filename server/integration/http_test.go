package integration

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

func TestEveryOperationButThePublicOnesRequiresASession(t *testing.T) {
	t.Parallel()
	publicPaths := []string{"/healthz", "/ws", "/auth/signup", "/auth/login", "/auth/request-password-reset", "/auth/reset-password"}
	document, err := api.LoadDocument()
	require.NoError(t, err)
	pathParameters := strings.NewReplacer("{id}", uuid.NewString(), "{key}", uuid.NewString())
	for path, item := range document.Paths.Map() {
		for method := range item.Operations() {
			status := sharedServer.newClient(t).sendJSON(method, pathParameters.Replace(path), nil).status
			assert.Equal(t, !slices.Contains(publicPaths, path), status == http.StatusUnauthorized, "%s %s", method, path)
		}
	}
}

func TestMalformedRequestsGetProblemDocuments(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)

	requireProblem(t, user.get("/no-such-route"), http.StatusNotFound, api.ErrorCodeNotFound)
	for _, r := range []response{
		user.get("/sync/pull?since=yesterday"),
		user.get("/sync/pull?limit=0"),
		user.get("/sync/pull?limit=many"),
		user.get("/blobs/not-a-uuid"),
		user.post("/sync/push", object{}),
		user.send(http.MethodPost, "/sync/push", "application/json", strings.NewReader("{")),
	} {
		requireProblem(t, r, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const previewOrigin = "http://localhost:8081"
	getAllowedOrigin := func(s *server, origin string) string {
		browser := s.newClient(t)
		browser.header.Set("Origin", origin)
		return browser.sendJSON(http.MethodOptions, "/me", nil).header.Get("Access-Control-Allow-Origin")
	}
	configured := startIsolatedServer(t, settings{"CORS_ORIGINS": previewOrigin})

	assert.Equal(t, previewOrigin, getAllowedOrigin(configured, previewOrigin))
	assert.Empty(t, getAllowedOrigin(configured, "https://example.com"))
	assert.Empty(t, getAllowedOrigin(sharedServer, previewOrigin))
}

func TestLogHasRequestIDsAndNoSecrets(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, settings{"LOG_LEVEL": "debug"})
	user := s.signUpUnverified(t, newEmail())
	verificationCode := s.smtp.takeCode(t, user.email, "verification")
	tooLongPassword := strings.Repeat("secret", 20)
	user.openSocket()
	user.post("/auth/verify-email", object{"verificationCode": verificationCode})
	user.post("/auth/change-password", object{"currentPassword": password, "newPassword": tooLongPassword})
	user.send(http.MethodPost, "/auth/login", "application/json", strings.NewReader(`{"password":"`+password))
	user.get("/me?token=" + user.token)
	user.post("/auth/request-password-reset", object{"email": user.email})
	resetCode := s.smtp.takeCode(t, user.email, "reset")
	reset := user.post("/auth/reset-password", object{"email": user.email, "resetCode": resetCode, "newPassword": "a new password"})
	require.NoError(t, s.stop())

	log := s.readLog()
	assert.Contains(t, log, `"request_id":"`+reset.header.Get("X-Request-Id"))
	newToken := decodeResponse[api.Session](t, reset, http.StatusOK).Token
	for _, secret := range []string{password, tooLongPassword, "a new password", user.token, newToken, jwtSecret, user.email} {
		assert.NotContains(t, log, secret)
	}
	// Six digits can also occur by chance inside an id or a time.
	assert.NotRegexp(t, `[^0-9a-f.-](`+verificationCode+"|"+resetCode+`)[^0-9a-f]`, log)
}

func TestServerRefusesToStartWithInvalidSettings(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	for name, value := range (settings{
		"JWT_SECRET":      "short",
		"REDIS_URL":       "redis://:hidden-password@[",
		"SMTP_URL":        "http://user:hidden-password@127.0.0.1",
		"MAIL_FROM":       "nobody",
		"TRUSTED_PROXIES": "proxy",
		"CORS_ORIGINS":    "localhost",
	}) {
		_, err := deployment.launchServer(settings{name: value})
		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), "hidden-password")
	}
}
