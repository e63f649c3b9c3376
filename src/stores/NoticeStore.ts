import { makeAutoObservable, observableRef } from 'mobx';

interface Notice {
  message: string;
  onUndo?: () => Promise<unknown>;
}

/** The short message that confirms an action above the footer. */
export class NoticeStore {
  current: Notice | null = null;
  private stackDepth = 0;

  constructor() {
    makeAutoObservable(this, { current: observableRef });
  }

  show(message: string, onUndo?: Notice['onUndo']): void {
    this.current = { message, onUndo };
  }

  /**
   * A notice follows the user back, but on a new screen its Undo would mislead.
   */
  onStackDepthChanged(stackDepth: number): void {
    if (stackDepth > this.stackDepth) {
      this.dismiss();
    }
    this.stackDepth = stackDepth;
  }

  dismiss(): void {
    this.current = null;
  }
}
