package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueLength = 1024
	publishTimeout   = time.Second
)

// Relay carries notifications between instances over a Redis channel.
type Relay struct {
	client     *redis.Client
	channel    string
	instanceID uuid.UUID
	queue      chan Notification
}

type relayMessage struct {
	InstanceID   uuid.UUID    `json:"instanceId"`
	Notification Notification `json:"notification"`
}

// NewRelay returns a relay on a channel named after namespace, since Redis channels ignore the database number.
func NewRelay(client *redis.Client, namespace string) *Relay {
	return &Relay{
		client:     client,
		channel:    namespace + ":notifications",
		instanceID: uuid.New(),
		queue:      make(chan Notification, relayQueueLength),
	}
}

// send drops the notification if Redis is not keeping up, so that no request waits for Redis.
func (r *Relay) send(notification Notification) {
	select {
	case r.queue <- notification:
	default:
	}
}

func (r *Relay) publishUntilDone(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case notification := <-r.queue:
			err := r.publish(ctx, notification)
			if err != nil && !wasFailing && ctx.Err() == nil {
				slog.WarnContext(ctx, "publish to Redis failed; other instances rely on heartbeats", "error", err)
			}
			wasFailing = err != nil
		case <-ctx.Done():
			return
		}
	}
}

func (r *Relay) publish(ctx context.Context, notification Notification) error {
	payload, err := json.Marshal(relayMessage{InstanceID: r.instanceID, Notification: notification})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return r.client.Publish(ctx, r.channel, payload).Err()
}

// receiveUntilDone passes the notifications of other instances to deliver. go-redis resubscribes after an outage.
func (r *Relay) receiveUntilDone(ctx context.Context, deliver func(Notification)) {
	subscription := r.client.Subscribe(ctx, r.channel)
	defer subscription.Close()
	messages := subscription.Channel()
	for {
		select {
		case received := <-messages:
			var message relayMessage
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				slog.WarnContext(ctx, "decode relayed notification", "error", err)
			} else if message.InstanceID != r.instanceID {
				deliver(message.Notification)
			}
		case <-ctx.Done():
			return
		}
	}
}
