/** Lets a test decide what the user does in the next system dialogs. */
export class ResultQueue<Result> {
  private readonly results: (Result | Promise<Result> | Error)[] = [];

  /** An `Error` makes the call reject. A pending promise keeps the dialog open. */
  enqueueResult(result: Result | Promise<Result> | Error): void {
    this.results.push(result);
  }

  protected async takeResult(getDefaultResult: () => Promise<Result>): Promise<Result> {
    const result = this.results.shift();
    if (result instanceof Error) {
      throw result;
    }
    return result === undefined ? getDefaultResult() : result;
  }
}
