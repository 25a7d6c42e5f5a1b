export function forwardDirective(message: object, target: { serverUrl: string; region: string }): Promise<unknown>;
