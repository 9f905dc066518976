import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '../../src/runtime/RuntimeContext';
import './configureRendering';

/** Renders `useHook` on the runtime of a phone from `startPhone`, and returns its result. */
export function renderHookOnPhone({ runtime }, useHook) {
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
  return renderHook(useHook, { wrapper }).result;
}
