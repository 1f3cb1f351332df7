import { createContext, startTransition } from 'react';

/** Long enough for the visible screen to render a change first, and for a burst to coalesce. */
const BACKGROUND_DELAY_MS = 100;

/** Holds the renders of a hidden tab, and runs them in a transition or when the tab is shown. */
export class RenderQueue {
  private readonly requests = new Set<() => void>();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  isHidden = false;

  setHidden(isHidden: boolean): void {
    this.isHidden = isHidden;
    this.flush();
  }

  enqueue(requestRender: () => void): void {
    this.requests.add(requestRender);
    this.timeout ??= setTimeout(() => startTransition(() => this.flush()), BACKGROUND_DELAY_MS);
  }

  private flush(): void {
    clearTimeout(this.timeout);
    this.timeout = undefined;
    this.requests.forEach((requestRender) => requestRender());
    this.requests.clear();
  }
}

/** Outside a tab, the queue is never hidden. */
export const RenderQueueContext = createContext(new RenderQueue());
RenderQueueContext.displayName = 'RenderQueueContext';
