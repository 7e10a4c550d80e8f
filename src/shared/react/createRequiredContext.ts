import { type Context, createContext, useContext } from 'react';

/** Creates a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`The component is not inside ${providerName}.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
