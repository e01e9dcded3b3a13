// Package jobs runs background work on asynq.
//
// PostgreSQL records what is owed and when to retry it; Redis only distributes the work among instances. A dispatcher
// enqueues whatever is due, so a task that Redis loses is enqueued again, and a handler claims its row first, so a
// duplicate task does nothing.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	dispatchInterval  = 2 * time.Second
	dispatchTimeout   = 5 * time.Second
	taskCheckInterval = 200 * time.Millisecond
	shutdownTimeout   = 5 * time.Second
	// deduplicationPeriod keeps the dispatcher from enqueueing a task again while it waits in its queue.
	deduplicationPeriod = 30 * time.Second
)

// Queue is one kind of work. Each has its own workers, so a long render never delays a mail.
type Queue struct {
	Name        string
	Concurrency int
	Timeout     time.Duration
	// ListDue returns the ids of the work that should run now.
	ListDue func(context.Context) ([]uuid.UUID, error)
	// Process must tolerate an id that is no longer due, and record any retry in PostgreSQL.
	Process func(context.Context, uuid.UUID) error
}

// Runner dispatches and processes queues.
type Runner struct {
	redis     *redis.Client
	client    *asynq.Client
	namespace string
	wake      chan struct{}
	// runningHandlers is read-locked by each handler, so that Run can wait for those that asynq abandoned.
	runningHandlers sync.RWMutex
}

// NewRunner returns a runner whose queues are named after namespace, so that deployments can share a Redis.
func NewRunner(client *redis.Client, namespace string) *Runner {
	return &Runner{
		redis: client, client: asynq.NewClientFromRedisClient(client), namespace: namespace, wake: make(chan struct{}, 1),
	}
}

// Wake makes the dispatcher look for due work now. It does not block.
func (r *Runner) Wake() {
	select {
	case r.wake <- struct{}{}:
	default:
	}
}

// Run processes queues until ctx ends, then gives running tasks a few seconds and cancels the rest.
func (r *Runner) Run(ctx context.Context, queues []Queue) error {
	var servers []*asynq.Server
	defer func() { r.shutDown(servers) }()
	for _, queue := range queues {
		server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
			Concurrency:       queue.Concurrency,
			Queues:            map[string]int{r.formatQueueName(queue): 1},
			TaskCheckInterval: taskCheckInterval,
			ShutdownTimeout:   shutdownTimeout,
			Logger:            asynqLogger{},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(r.newHandler(queue)); err != nil {
			return fmt.Errorf("start workers of queue=%s: %w", queue.Name, err)
		}
		servers = append(servers, server)
	}
	r.dispatchUntilDone(ctx, queues)
	return nil
}

func (r *Runner) shutDown(servers []*asynq.Server) {
	var group sync.WaitGroup
	for _, server := range servers {
		group.Go(server.Shutdown)
	}
	group.Wait()
	r.runningHandlers.Lock()
	defer r.runningHandlers.Unlock()
}

// newHandler reports success to asynq whatever the outcome, because retries are scheduled in PostgreSQL.
func (r *Runner) newHandler(queue Queue) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		r.runningHandlers.RLock()
		defer r.runningHandlers.RUnlock()
		id, err := uuid.ParseBytes(task.Payload())
		if err == nil {
			err = queue.Process(ctx, id)
		}
		if err != nil {
			slog.WarnContext(ctx, "job failed", "queue", queue.Name, "id", id, "error", err)
		}
		return nil
	}
}

func (r *Runner) dispatchUntilDone(ctx context.Context, queues []Queue) {
	ticker := time.NewTicker(dispatchInterval)
	defer ticker.Stop()
	for wasFailing := false; ctx.Err() == nil; {
		var err error
		for _, queue := range queues {
			err = errors.Join(err, r.dispatch(ctx, queue))
		}
		if err != nil && !wasFailing && ctx.Err() == nil {
			slog.WarnContext(ctx, "dispatch failed; jobs wait in PostgreSQL", "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ticker.C:
		case <-r.wake:
		case <-ctx.Done():
		}
	}
}

func (r *Runner) dispatch(ctx context.Context, queue Queue) error {
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	ids, err := queue.ListDue(ctx)
	if err != nil {
		return fmt.Errorf("list due work of queue=%s: %w", queue.Name, err)
	}
	for _, id := range ids {
		_, err := r.client.EnqueueContext(ctx, asynq.NewTask(queue.Name, []byte(id.String())),
			asynq.Queue(r.formatQueueName(queue)), asynq.Unique(deduplicationPeriod), asynq.MaxRetry(0), asynq.Timeout(queue.Timeout))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue id=%s on queue=%s: %w", id, queue.Name, err)
		}
	}
	return nil
}

func (r *Runner) formatQueueName(queue Queue) string {
	return r.namespace + ":" + queue.Name
}
