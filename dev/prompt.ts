/** A system dialog. It stays open until `answerPrompt`, unless an answer is preset. */
export interface Prompt<Request, Answer> {
  /** Answers every later request at once, without opening the dialog. */
  presetAnswer(answer: Answer): void;
  clearPresetAnswer(): void;
  /** Null while the dialog is closed. */
  getOpenRequest(): Request | null;
  /** Throws when the dialog is closed. */
  answerPrompt(answer: Answer): void;
  /** Requests made while the dialog is open share its answer. */
  requestAnswer(request: Request): Promise<Answer>;
}

export function createPrompt<Request, Answer>(onChange: () => void): Prompt<Request, Answer> {
  let preset: { answer: Answer } | null = null;
  let openRequest: Request | null = null;
  const resolvers: ((answer: Answer) => void)[] = [];

  return {
    presetAnswer(answer) {
      preset = { answer };
    },
    clearPresetAnswer() {
      preset = null;
    },
    getOpenRequest: () => openRequest,
    answerPrompt(answer) {
      if (openRequest === null) {
        throw new Error(`no prompt is open for answer ${JSON.stringify(answer)}`);
      }
      openRequest = null;
      resolvers.splice(0).forEach((resolve) => resolve(answer));
      onChange();
    },
    async requestAnswer(request) {
      if (preset) return preset.answer;
      openRequest = request;
      onChange();
      return new Promise((resolve) => resolvers.push(resolve));
    },
  };
}
