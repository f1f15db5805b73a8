type PickProblem = 'noCamera' | 'unreadable';

/** Why a picker gave no file. Cancelling is not an error: it gives null. */
export class PickError extends Error {
  readonly problem: PickProblem;

  constructor(problem: PickProblem) {
    super(`No file was picked: ${problem}`);
    this.problem = problem;
  }
}
