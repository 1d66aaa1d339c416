import { createContext, type Provider, useContext } from 'react';

/** Creates a provider and a hook that throws outside it. */
export function createRequiredContext<Value>(name: string): [Provider<Value>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`No ${name} provider is above this component.`);
    return value;
  }

  return [context.Provider as Provider<Value>, useValue];
}
