package integration

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rastrum/server/api"
)

func TestFailedLoginsAreLimitedDespiteAForgedForwardingHeader(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	device := sharedServer.newClient(t)
	for attempt := range 10 {
		device.header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", attempt))
		device.header.Set("X-Real-Ip", fmt.Sprintf("192.0.2.%d", attempt))
		requireStatus(t, device.logIn(user.email, "wrong password"), http.StatusUnauthorized)
	}

	limited := device.logIn(user.email, password)

	requireProblem(t, limited, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, limited.header.Get("Retry-After"))
}

func TestSuccessfulLoginsDoNotCountAsFailures(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	for range 12 {
		requireStatus(t, user.logIn(user.email, password), http.StatusOK)
	}
}

func TestAuthLimitPerIP(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	logInFrom := func(s *server, forwardedFor string) int {
		device := s.newClient(t)
		device.header.Set("X-Forwarded-For", forwardedFor)
		return device.logIn(newEmail(), password).status
	}
	direct := deployment.startServer(t, settings{"RATE_LIMIT_AUTH_PER_IP": "1"})
	proxied := deployment.startServer(t, settings{"RATE_LIMIT_AUTH_PER_IP": "1", "TRUSTED_PROXIES": "127.0.0.1"})

	assert.Equal(t, http.StatusUnauthorized, logInFrom(direct, "192.0.2.1"))
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(direct, "192.0.2.2"), "the header of an untrusted peer is ignored")
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(proxied, ""), "instances share the counter")
	assert.Equal(t, http.StatusUnauthorized, logInFrom(proxied, "192.0.2.3"), "the header of a trusted proxy counts")
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(proxied, "192.0.2.4, 192.0.2.3"), "only the proxy's own entry counts")
	assert.Equal(t, http.StatusUnauthorized, logInFrom(proxied, "2001:db8::1"))
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(proxied, "2001:db8::2"), "an IPv6 /64 is one client")

	deployment.execute(t, "UPDATE rate_limit_counters SET window_ends_at = now()")
	assert.Equal(t, http.StatusUnauthorized, logInFrom(direct, ""), "a new window starts at zero")
}

func TestCodeMailsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	anonymous, request := sharedServer.newClient(t), object{"email": sharedServer.signUp(t).email}
	for range 5 {
		requireStatus(t, anonymous.post("/auth/request-password-reset", request), http.StatusNoContent)
	}
	requireProblem(t, anonymous.post("/auth/request-password-reset", request), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestInvitesAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, startIsolatedServer(t, settings{"RATE_LIMIT_INVITES_PER_USER": "1"}))

	results := choir.owner.pushOps(
		newOp(newInvite(choir.workspace, newEmail(), api.MembershipRoleViewer)),
		newOp(newInvite(choir.workspace, newEmail(), api.MembershipRoleViewer)),
	)

	requireApplied(t, results[0])
	requireRejected(t, results[1], api.OpErrorCodeRateLimited)
}

func TestOversizedPushesAreRefused(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)

	tooMany := user.post("/sync/push", object{"ops": slices.Repeat([]any{newOp(user.newFolder())}, maxOpCount+1)})
	requireProblem(t, tooMany, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	tooLarge := user.post("/sync/push", object{"ops": []any{strings.Repeat("x", 4<<20)}})
	requireProblem(t, tooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Empty(t, user.pull())
}

func TestWrongCodesAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, settings{"RATE_LIMIT_FAILURES_PER_ACCOUNT": "1"})
	user := s.signUp(t)
	resetPassword := func() response {
		s.execute(t, "UPDATE rate_limit_counters SET window_ends_at = window_ends_at - interval '1 hour'")
		return user.post("/auth/reset-password", object{"email": user.email, "resetCode": "123456", "newPassword": password})
	}
	for range 2 {
		requireProblem(t, resetPassword(), http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}

	requireProblem(t, resetPassword(), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requireStatus(t, user.logIn(user.email, password), http.StatusOK)
}
