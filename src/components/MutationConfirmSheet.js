import { ConfirmSheet } from './ConfirmSheet';

/** A visible ConfirmSheet that runs `mutation` with `variables`, and closes when it succeeds. */
export function MutationConfirmSheet({ mutation, variables, onClose, ...sheetProps }) {
  return (
    <ConfirmSheet
      isVisible
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onClose })}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
