package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"rastrum/server/api"
)

// SignUp handles POST /auth/signup.
func (h *Handlers) SignUp(c *gin.Context) {
	if request, ok := decodeRequest[api.SignUpRequest](c); ok {
		session, err := h.Accounts.SignUp(c.Request.Context(), request)
		respondWithJSON(c, http.StatusCreated, session, err)
	}
}

// LogIn handles POST /auth/login.
func (h *Handlers) LogIn(c *gin.Context) {
	if request, ok := decodeRequest[api.LogInRequest](c); ok {
		session, err := h.Accounts.LogIn(c.Request.Context(), request, getClientAddress(c))
		respondWithJSON(c, http.StatusOK, session, err)
	}
}

// LogOut handles POST /auth/logout.
func (h *Handlers) LogOut(c *gin.Context) {
	respondWithNoContent(c, h.Accounts.LogOut(c.Request.Context(), getIdentity(c)))
}

// VerifyEmail handles POST /auth/verify-email.
func (h *Handlers) VerifyEmail(c *gin.Context) {
	if request, ok := decodeRequest[api.VerifyEmailRequest](c); ok {
		user, err := h.Accounts.VerifyEmail(c.Request.Context(), getIdentity(c).UserID, request.VerificationCode, getClientAddress(c))
		respondWithJSON(c, http.StatusOK, user, err)
	}
}

// ResendVerification handles POST /auth/resend-verification.
func (h *Handlers) ResendVerification(c *gin.Context) {
	respondWithNoContent(c, h.Accounts.ResendVerification(c.Request.Context(), getIdentity(c).UserID))
}

// RequestPasswordReset handles POST /auth/request-password-reset.
func (h *Handlers) RequestPasswordReset(c *gin.Context) {
	if request, ok := decodeRequest[api.PasswordResetCodeRequest](c); ok {
		respondWithNoContent(c, h.Accounts.RequestPasswordReset(c.Request.Context(), request))
	}
}

// ResetPassword handles POST /auth/reset-password.
func (h *Handlers) ResetPassword(c *gin.Context) {
	if request, ok := decodeRequest[api.ResetPasswordRequest](c); ok {
		session, err := h.Accounts.ResetPassword(c.Request.Context(), request, getClientAddress(c))
		respondWithJSON(c, http.StatusOK, session, err)
	}
}

// ChangePassword handles POST /auth/change-password.
func (h *Handlers) ChangePassword(c *gin.Context) {
	if request, ok := decodeRequest[api.ChangePasswordRequest](c); ok {
		respondWithNoContent(c, h.Accounts.ChangePassword(c.Request.Context(), getIdentity(c), request, getClientAddress(c)))
	}
}

// GetCurrentUser handles GET /me.
func (h *Handlers) GetCurrentUser(c *gin.Context) {
	user, err := h.Accounts.GetUser(c.Request.Context(), getIdentity(c).UserID)
	respondWithJSON(c, http.StatusOK, user, err)
}

// UpdateCurrentUser handles PATCH /me.
func (h *Handlers) UpdateCurrentUser(c *gin.Context) {
	if request, ok := decodeRequest[api.UpdateUserRequest](c); ok {
		user, err := h.Accounts.UpdateUser(c.Request.Context(), getIdentity(c).UserID, request)
		respondWithJSON(c, http.StatusOK, user, err)
	}
}

// DeleteCurrentUser handles DELETE /me.
func (h *Handlers) DeleteCurrentUser(c *gin.Context) {
	if request, ok := decodeRequest[api.DeleteUserRequest](c); ok {
		respondWithNoContent(c, h.Accounts.DeleteUser(c.Request.Context(), getIdentity(c).UserID, request.Password, getClientAddress(c)))
	}
}
