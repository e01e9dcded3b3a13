package integration

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

// makeWrongCode returns a six-digit code that differs from code.
func makeWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignUpNormalizesTheAddress(t *testing.T) {
	t.Parallel()
	email := newEmail()
	user := sharedServer.signUpUnverified(t, "  "+strings.ToUpper(email)+" ")

	profile := decodeResponse[api.User](t, user.get("/me"), http.StatusOK)
	assert.Equal(t, email, profile.Email)
	assert.False(t, profile.EmailVerified)
	requireStatus(t, user.logIn(strings.ToUpper(email), password), http.StatusOK)
	duplicate := user.post("/auth/signup", object{"email": email, "password": password, "displayName": "Other"})
	requireProblem(t, duplicate, http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUpRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	for name, changes := range map[string]object{
		"short password":                        {"password": "1234567"},
		"password of 74 bytes in 37 characters": {"password": strings.Repeat("é", 37)},
		"address without a domain":              {"email": "musician"},
		"address with a display name":           {"email": "A <a@example.com>"},
		"address with a line break":             {"email": "a@example.com\r\nBcc: b@example.com"},
		"blank name":                            {"displayName": " \n "},
		"name with U+0000":                      {"displayName": "a\x00"},
		"name of the wrong type":                {"displayName": 5},
	} {
		t.Run(name, func(t *testing.T) {
			request := object{"email": newEmail(), "password": password, "displayName": "Musician"}
			maps.Copy(request, changes)
			requireProblem(t, sharedServer.newClient(t).post("/auth/signup", request), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestLogInRefusesWrongCredentials(t *testing.T) {
	t.Parallel()
	anonymous, email, longPassword := sharedServer.newClient(t), newEmail(), strings.Repeat("p", 72)
	requireStatus(t, anonymous.post("/auth/signup", object{"email": email, "password": longPassword, "displayName": "A"}), http.StatusCreated)

	requireProblem(t, anonymous.logIn(email, password), http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	requireProblem(t, anonymous.logIn(email, longPassword+"x"), http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	requireProblem(t, anonymous.logIn(newEmail(), password), http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	requireStatus(t, anonymous.logIn(email, longPassword), http.StatusOK)
}

func TestLogOutRevokesOnlyItsOwnToken(t *testing.T) {
	t.Parallel()
	phone := sharedServer.signUp(t)
	tablet := phone.logInOn(sharedServer)

	requireStatus(t, phone.post("/auth/logout", nil), http.StatusNoContent)

	requireProblem(t, phone.get("/me"), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	requireStatus(t, tablet.get("/me"), http.StatusOK)
}

func TestInvalidTokensAreRefused(t *testing.T) {
	t.Parallel()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(sharedServer.signUp(t).token, claims)
	require.NoError(t, err)
	sign := func(method jwt.SigningMethod, key any, expiresAt any) string {
		signedClaims := jwt.MapClaims{"jti": claims["jti"], "sub": claims["sub"]}
		if expiresAt != nil {
			signedClaims["exp"] = expiresAt
		}
		token, err := jwt.NewWithClaims(method, signedClaims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	device := sharedServer.newClient(t)
	device.token = sign(jwt.SigningMethodHS256, []byte(jwtSecret), claims["exp"])
	requireStatus(t, device.get("/me"), http.StatusOK)

	for name, token := range map[string]string{
		"other secret":    sign(jwt.SigningMethodHS256, []byte("another secret"), claims["exp"]),
		"other algorithm": sign(jwt.SigningMethodHS512, []byte(jwtSecret), claims["exp"]),
		"no signature":    sign(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims["exp"]),
		"no expiry":       sign(jwt.SigningMethodHS256, []byte(jwtSecret), nil),
		"expired":         sign(jwt.SigningMethodHS256, []byte(jwtSecret), 1),
	} {
		device.token = token
		assert.Equal(t, http.StatusUnauthorized, device.get("/me").status, name)
	}
}

func TestMailedCodeVerifiesTheAddress(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUpUnverified(t, newEmail())
	code := sharedServer.smtp.takeCode(t, user.email, "verification")

	wrong := user.post("/auth/verify-email", object{"verificationCode": makeWrongCode(code)})
	requireProblem(t, wrong, http.StatusBadRequest, api.ErrorCodeInvalidCode)
	profile := decodeResponse[api.User](t, user.post("/auth/verify-email", object{"verificationCode": code}), http.StatusOK)
	assert.True(t, profile.EmailVerified)
}

func TestCodeAllowsFiveAttemptsUntilItIsResent(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUpUnverified(t, newEmail())
	code := sharedServer.smtp.takeCode(t, user.email, "verification")
	for range 5 {
		user.post("/auth/verify-email", object{"verificationCode": makeWrongCode(code)})
	}
	requireProblem(t, user.post("/auth/verify-email", object{"verificationCode": code}), http.StatusBadRequest, api.ErrorCodeInvalidCode)

	requireStatus(t, user.post("/auth/resend-verification", nil), http.StatusNoContent)
	code = sharedServer.smtp.takeCode(t, user.email, "verification")
	requireStatus(t, user.post("/auth/verify-email", object{"verificationCode": code}), http.StatusOK)
}

func TestCodeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUpUnverified(t, newEmail())
	code := sharedServer.smtp.takeCode(t, user.email, "verification")
	sharedServer.execute(t, "UPDATE one_time_codes SET expires_at = expires_at - interval '15 minutes' WHERE user_id = $1", user.userID)

	requireProblem(t, user.post("/auth/verify-email", object{"verificationCode": code}), http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestPasswordResetRevokesAllSessionsAndWorksOnce(t *testing.T) {
	t.Parallel()
	user, anonymous := sharedServer.signUpUnverified(t, newEmail()), sharedServer.newClient(t)
	requireStatus(t, anonymous.post("/auth/request-password-reset", object{"email": user.email}), http.StatusNoContent)
	code := sharedServer.smtp.takeCode(t, user.email, "reset")
	request := object{"email": user.email, "resetCode": code, "newPassword": "a new password"}

	session := decodeResponse[api.Session](t, anonymous.post("/auth/reset-password", request), http.StatusOK)

	assert.True(t, session.User.EmailVerified)
	requireStatus(t, user.get("/me"), http.StatusUnauthorized)
	requireStatus(t, anonymous.logIn(user.email, password), http.StatusUnauthorized)
	requireStatus(t, anonymous.logIn(user.email, "a new password"), http.StatusOK)
	requireProblem(t, anonymous.post("/auth/reset-password", request), http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerificationCodeDoesNotResetThePassword(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUpUnverified(t, newEmail())
	request := object{"email": user.email, "resetCode": sharedServer.smtp.takeCode(t, user.email, "verification"), "newPassword": password}

	requireProblem(t, user.post("/auth/reset-password", request), http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestPasswordResetAnswersAlikeForAnUnknownAddress(t *testing.T) {
	t.Parallel()
	anonymous, email := sharedServer.newClient(t), newEmail()

	requireStatus(t, anonymous.post("/auth/request-password-reset", object{"email": email}), http.StatusNoContent)
	reset := anonymous.post("/auth/reset-password", object{"email": email, "resetCode": "123456", "newPassword": password})
	requireProblem(t, reset, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestPasswordChangeRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	phone := sharedServer.signUp(t)
	tablet := phone.logInOn(sharedServer)

	wrong := phone.post("/auth/change-password", object{"currentPassword": "wrong password", "newPassword": "a new password"})
	requireProblem(t, wrong, http.StatusForbidden, api.ErrorCodeInvalidCredentials)
	change := phone.post("/auth/change-password", object{"currentPassword": password, "newPassword": "a new password"})
	requireStatus(t, change, http.StatusNoContent)

	requireStatus(t, phone.get("/me"), http.StatusOK)
	requireStatus(t, tablet.get("/me"), http.StatusUnauthorized)
	requireStatus(t, tablet.logIn(phone.email, "a new password"), http.StatusOK)
}

func TestNewDisplayNameReachesOtherMembers(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	member, membership := choir.addMember(api.MembershipRoleViewer)
	choir.owner.pull()

	requireStatus(t, member.sendJSON(http.MethodPatch, "/me", object{"displayName": "Second  Alto"}), http.StatusOK)

	assert.Equal(t, "Second Alto", choir.owner.pullRecord(membership)["displayName"])
}
