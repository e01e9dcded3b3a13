import { and, eq } from 'drizzle-orm';
import type { ApiSchemas } from '../api/schemas';
import { memberships } from '../storage/schema';
import type { SyncContext } from './SyncContext';
import { getPullCursor } from './pull';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 15 s. Android never reports a dead connection by itself.
const SILENCE_TIMEOUT_MS = 40_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface RealtimeListener {
    /** The server accepted the token. */
    onReady(): void;
    /** The server may hold changes that this device has not pulled. */
    onRemoteChange(): void;
}

/** The WebSocket that prompts pulls. It carries no records, so a missed message only delays a change. */
export class RealtimeConnection {
    private socket: WebSocket | null = null;
    private isAuthenticated = false;
    private requestedRooms = new Set<string>();
    private failureCount = 0;
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly context: SyncContext,
        private readonly createWebSocket: (url: string) => WebSocket,
        private readonly listener: RealtimeListener,
    ) {}

    get isReady(): boolean {
        return this.isAuthenticated;
    }

    /** Connects now unless a socket exists, and keeps reconnecting until `disconnect`. */
    connect(): void {
        const token = this.context.api.getToken();
        if (this.socket || token === null) {
            return;
        }
        const socket = this.createWebSocket(this.context.api.socketUrl);
        this.socket = socket;
        socket.onopen = () => this.send({ type: 'auth', token });
        socket.onmessage = (event) => this.handleMessage(JSON.parse(String(event.data)));
        // A close event follows every error.
        socket.onerror = () => undefined;
        socket.onclose = (event) => {
            this.scheduleReconnect();
            if (event.code === UNAUTHORIZED_CLOSE_CODE) {
                this.context.api.reportUnauthorized(token);
            }
        };
        this.restartSilenceTimer();
    }

    disconnect(): void {
        clearTimeout(this.timer);
        if (this.socket) {
            this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
            this.socket.close();
        }
        this.socket = null;
        this.isAuthenticated = false;
        this.requestedRooms = new Set();
    }

    /** Joins the room of each workspace of which the user is an active member. The server ends a membership's room. */
    joinRooms(): void {
        if (!this.isAuthenticated) {
            return;
        }
        const activeMemberships = this.context.db
            .select({ workspaceId: memberships.workspaceId })
            .from(memberships)
            .where(and(eq(memberships.userId, this.context.userId), eq(memberships.state, 'active')))
            .all();
        for (const { workspaceId } of activeMemberships) {
            const room = `workspace:${workspaceId}`;
            if (!this.requestedRooms.has(room)) {
                this.requestedRooms.add(room);
                this.send({ type: 'join', room });
            }
        }
    }

    private send(message: ApiSchemas['ClientMessage']): void {
        this.socket?.send(JSON.stringify(message));
    }

    private handleMessage(message: ApiSchemas['ServerMessage']): void {
        this.restartSilenceTimer();
        switch (message.type) {
            case 'ready':
                this.isAuthenticated = true;
                this.failureCount = 0;
                this.joinRooms();
                this.listener.onReady();
                break;
            case 'heartbeat':
                if (message.lastChangedAt > getPullCursor(this.context.db)) {
                    this.listener.onRemoteChange();
                }
                break;
            case 'left':
            case 'join:denied':
                this.requestedRooms.delete(message.room);
                this.listener.onRemoteChange();
                break;
            // A change may have happened between the last pull and the join.
            case 'joined':
            case 'record:changed':
                this.listener.onRemoteChange();
                break;
        }
    }

    private restartSilenceTimer(): void {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
    }

    private scheduleReconnect(): void {
        this.disconnect();
        const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
        this.failureCount += 1;
        // The jitter spreads out the devices that a server restart disconnected together.
        this.timer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
    }
}
