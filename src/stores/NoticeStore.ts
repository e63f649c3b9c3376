import { makeAutoObservable, observableRef } from 'mobx';

interface Notice {
  message: string;
  onUndo?: () => Promise<unknown>;
}

/** The short message that confirms an action above the footer. */
export class NoticeStore {
  current: Notice | null = null;

  constructor() {
    makeAutoObservable(this, { current: observableRef });
  }

  show(message: string, onUndo?: Notice['onUndo']): void {
    this.current = { message, onUndo };
  }

  dismiss(): void {
    this.current = null;
  }
}
