import { makeAutoObservable, observableRef } from 'mobx';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../i18n';
import { type Confirmation, toQuestion } from '../rules/questions';
import { describeError } from '../services/describeError';
import type { Question } from '../types/questions';

export type DialogContent =
  | { kind: 'question'; question: Question }
  | { kind: 'pin' }
  | { kind: 'custom'; render(close: (result: unknown) => void): ReactNode };

interface DialogRequest {
  id: number;
  title: string;
  content: DialogContent;
  resolve(result: unknown): void;
}

/**
 * Shows one dialog at a time. A promise resolves once its dialog has left the
 * screen, because iOS cannot open a picker or a share sheet before then.
 */
export class DialogStore {
  isClosing = false;
  private requests: DialogRequest[] = [];
  private result: unknown = null;
  private nextId = 0;

  constructor() {
    makeAutoObservable<this, 'requests' | 'result'>(this, {
      requests: observableRef,
      result: false,
    });
  }

  get current(): DialogRequest | undefined {
    return this.requests[0];
  }

  /** Resolves to null if the user cancels. */
  askQuestion(question: Question): Promise<string | null> {
    return this.enqueueRequest(question.title, { kind: 'question', question });
  }

  async askConfirmation(confirmation: Confirmation): Promise<boolean> {
    return (await this.askQuestion(toQuestion(confirmation))) !== null;
  }

  /** Resolves to true once the right PIN has been entered. */
  async askForPin(): Promise<boolean> {
    return (
      (await this.enqueueRequest(t('pin.title'), { kind: 'pin' })) !== null
    );
  }

  /**
   * Resolves to what the content passes to `close`, or to null if it is
   * dismissed.
   */
  showContent<Result>(
    title: string,
    render: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null> {
    return this.enqueueRequest(title, { kind: 'custom', render });
  }

  async showMessage(title: string, message: string): Promise<void> {
    await this.askQuestion({ title, message, choices: [] });
  }

  showError(error: unknown, title: string = t('errors.title')): Promise<void> {
    return this.showMessage(title, describeError(error));
  }

  /** Starts to hide the dialog. The first result counts. */
  close(result: unknown): void {
    if (this.current && !this.isClosing) {
      this.isClosing = true;
      this.result = result;
    }
  }

  finishClosing(): void {
    if (this.isClosing) {
      this.current?.resolve(this.result);
      this.requests = this.requests.slice(1);
      this.isClosing = false;
    }
  }

  private enqueueRequest<Result>(
    title: string,
    content: DialogContent,
  ): Promise<Result | null> {
    // A dialog that opens under the keyboard is never told to avoid it.
    Keyboard.dismiss();
    return new Promise((resolve) => {
      this.nextId += 1;
      this.requests = [
        ...this.requests,
        { id: this.nextId, title, content, resolve },
      ];
    });
  }
}
