import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by the same zod rules that its action is checked by. */
export const useZodForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema), defaultValues, ...options });
