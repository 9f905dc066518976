import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { displayNameSchema } from '../../utils/names';
import { useIdentity } from '../useIdentity';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

export function useDisplayNameForm() {
  const { displayName } = useIdentity();
  return useForm({ resolver, mode: 'onChange', values: { displayName } });
}
