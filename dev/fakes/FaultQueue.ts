/** `drop_response` executes the operation and then closes the connection. The others skip it. */
type FaultKind = 'http_500' | 'timeout' | 'malformed_json' | 'drop_response';

export interface Fault<Operation extends string = string> {
  operation: Operation;
  kind: FaultKind;
  /** How many requests fail. Without it, all fail until `clearFaults`. */
  count?: number;
  /** Limits the fault to requests whose body contains this text, such as a login or an order id. */
  match?: string;
}

export class FaultQueue {
  private faults: Required<Fault>[] = [];

  addFault(fault: Fault): void {
    this.faults.push({ count: Infinity, match: '', ...fault });
  }

  /** Removes the faults that were added with `match`, or all of them. */
  clearFaults(match?: string): void {
    this.faults = this.faults.filter((fault) => match !== undefined && fault.match !== match);
  }

  consumeFault(operation: string, body: unknown): FaultKind | null {
    const fault = this.faults.find(
      (candidate) =>
        candidate.operation === operation &&
        candidate.count > 0 &&
        JSON.stringify(body).includes(candidate.match),
    );
    if (fault === undefined) return null;
    fault.count -= 1;
    return fault.kind;
  }
}
