package integration

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

const password = "correct horse battery"

var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

var loadOpenAPIRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

type object = map[string]any

// client is one device. In tests, every response that it receives is checked against the OpenAPI document.
type client struct {
	t      testing.TB
	server *server
	header http.Header

	userID, email, token string
	cursor               string
	// replica holds what the device has pulled, by entity and id.
	replica map[string]object
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func (s *server) newClient(t testing.TB) *client {
	return &client{t: t, server: s, header: http.Header{}, replica: map[string]object{}}
}

func newEmail() string {
	return uuid.NewString() + "@example.com"
}

// signUpUnverified creates an account through the API.
func (s *server) signUpUnverified(t testing.TB, email string) *client {
	t.Helper()
	c := s.newClient(t)
	c.adoptSession(c.post("/auth/signup", object{"email": email, "password": password, "displayName": "Musician"}), http.StatusCreated)
	return c
}

// signUp creates an account and marks it verified in the database, without waiting for the mail.
func (s *server) signUp(t testing.TB) *client {
	t.Helper()
	c := s.signUpUnverified(t, newEmail())
	s.execute(t, "UPDATE users SET email_verified = true WHERE id = $1", c.userID)
	return c
}

// logInOn returns another device of the same user.
func (c *client) logInOn(s *server) *client {
	c.t.Helper()
	device := s.newClient(c.t)
	device.adoptSession(device.logIn(c.email, password), http.StatusOK)
	return device
}

func (c *client) logIn(email, password string) response {
	c.t.Helper()
	return c.post("/auth/login", object{"email": email, "password": password})
}

func (c *client) adoptSession(r response, expectedStatus int) {
	c.t.Helper()
	session := decodeResponse[api.Session](c.t, r, expectedStatus)
	c.userID, c.email, c.token = session.User.ID.String(), session.User.Email, session.Token
}

func (c *client) get(path string) response {
	c.t.Helper()
	return c.sendJSON(http.MethodGet, path, nil)
}

func (c *client) post(path string, body any) response {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

func (c *client) sendJSON(method, path string, body any) response {
	c.t.Helper()
	var reader io.Reader
	if body != nil {
		reader = bytes.NewReader(encodeJSON(c.t, body))
	}
	return c.send(method, path, "application/json", reader)
}

func (c *client) send(method, path, contentType string, body io.Reader) response {
	c.t.Helper()
	r, err := c.trySend(method, path, contentType, body)
	require.NoError(c.t, err)
	return r
}

// trySend does not fail the test, so it suits outages and other goroutines.
func (c *client) trySend(method, path, contentType string, body io.Reader) (response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.server.address+path, body)
	if err != nil {
		return response{}, err
	}
	maps.Copy(request.Header, c.header)
	request.Header.Set("Content-Type", contentType)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	received, err := httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	r := response{status: received.StatusCode, header: received.Header, body: content}
	if _, isBenchmark := c.t.(*testing.B); err != nil || isBenchmark {
		return r, err
	}
	return r, validateResponse(request, r)
}

func validateResponse(request *http.Request, r response) error {
	router, err := loadOpenAPIRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		if r.status == http.StatusNotFound || request.Method == http.MethodOptions {
			return nil
		}
		return fmt.Errorf("find route of %s %s: %w", request.Method, request.URL.Path, err)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 r.status,
		Header:                 r.header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(route.Path, "/blobs/") && r.status < http.StatusMultipleChoices,
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.body))
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func decodeResponse[T any](t testing.TB, r response, expectedStatus int) (decoded T) {
	t.Helper()
	requireStatus(t, r, expectedStatus)
	require.NoError(t, json.Unmarshal(r.body, &decoded))
	return decoded
}

func requireStatus(t testing.TB, r response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.status, "body: %.500s", r.body)
}

func requireProblem(t testing.TB, r response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedCode, decodeResponse[api.Problem](t, r, expectedStatus).ErrorCode)
}
