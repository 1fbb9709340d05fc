// A flow starts a server and one or more phones before its first step.
jest.setTimeout(240_000);
