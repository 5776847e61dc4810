import type { TargetState } from './targetState';

/** Holds the one prompt of a kind that a target's screen can show. */
export interface PromptSlot<Subject, Answer> {
  getSubject(): Subject | null;
  /** The number of prompts shown so far. */
  getShownCount(): number;
  showPrompt(subject: Subject, onAnswer: (answer: Answer) => void): void;
  /** Throws when no prompt is open. */
  answerPrompt(answer: Answer): void;
  dismissPrompt(): void;
}

interface PromptSlotOptions<Answer> {
  autoAnswer: Answer;
  autoAnswerDelayMs: number;
  getPromptMode(): TargetState['promptMode'];
  onChange(): void;
}

export function createPromptSlot<Subject, Answer extends string>(
  options: PromptSlotOptions<Answer>,
): PromptSlot<Subject, Answer> {
  let openPrompt: { subject: Subject; onAnswer(answer: Answer): void } | null = null;
  let autoAnswerTimer: ReturnType<typeof setTimeout> | undefined;
  let shownCount = 0;

  function dismissPrompt(): void {
    clearTimeout(autoAnswerTimer);
    openPrompt = null;
    options.onChange();
  }

  function answerPrompt(answer: Answer): void {
    if (!openPrompt) throw new Error(`No prompt is open for answer ${answer}`);
    const { onAnswer } = openPrompt;
    dismissPrompt();
    onAnswer(answer);
  }

  return {
    answerPrompt,
    dismissPrompt,
    getSubject: () => openPrompt?.subject ?? null,
    getShownCount: () => shownCount,
    showPrompt(subject, onAnswer) {
      clearTimeout(autoAnswerTimer);
      openPrompt = { subject, onAnswer };
      shownCount += 1;
      if (options.getPromptMode() === 'auto') {
        const { autoAnswer, autoAnswerDelayMs } = options;
        autoAnswerTimer = setTimeout(() => answerPrompt(autoAnswer), autoAnswerDelayMs);
      }
      options.onChange();
    },
  };
}
