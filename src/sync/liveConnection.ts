import { focusManager, onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { components } from '../api/schema';
import type { LiveResource } from '../api/types';
import { getBackoffDelay } from '../offline/backoff';

type LiveUpdate = components['schemas']['LiveUpdate'];

const CLOSE_SESSION_INVALID = 4401;
const CLOSE_TOO_MANY_CONNECTIONS = 4429;

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  /** The server has confirmed the token. Updates from before this moment were not received. */
  onConnect(isReconnection: boolean): void;
  onUpdate(resources: LiveResource[]): void;
}

/** Keeps the /live WebSocket open while the app is online and in the foreground. */
export function startLiveConnection(options: LiveConnectionOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/live`;
  let socket: WebSocket | null = null;
  /** The handshake timeout while `socket` is set, and the reconnection delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasConnected = false;

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnection() {
    disconnect();
    failureCount += 1;
    timer = setTimeout(connect, getBackoffDelay(failureCount));
  }

  function handleMessage({ data }: MessageEvent<string>) {
    const { resources }: LiveUpdate = JSON.parse(data);
    if (resources.length > 0) return options.onUpdate(resources);
    clearTimeout(timer);
    failureCount = 0;
    options.onConnect(hasConnected);
    hasConnected = true;
  }

  function handleClose({ code }: CloseEvent) {
    if (code === CLOSE_SESSION_INVALID) options.onUpdate(['session']);
    if (code === CLOSE_SESSION_INVALID || code === CLOSE_TOO_MANY_CONNECTIONS) disconnect();
    else scheduleReconnection();
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(scheduleReconnection, REQUEST_TIMEOUT_MS);
  }

  function restart() {
    disconnect();
    failureCount = 0;
    if (onlineManager.isOnline() && focusManager.isFocused()) connect();
  }

  const unsubscribeOnline = onlineManager.subscribe(restart);
  const unsubscribeFocus = focusManager.subscribe(restart);
  restart();
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    disconnect();
  };
}
