import type { RouteInput } from '@porchlight/contract/route';
import type * as z from 'zod';
import { homeRoutes } from '@porchlight/contract/homes';
import { toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useScreenForm } from '@/lib/use-screen-form';

type HomeFormOptions<Values> = {
  defaultValues: Values;
  schema: z.ZodType<RouteInput<typeof homeRoutes.change>['body']>;
  successMessage: string;
};

/** A screen form that saves some of the home's fields. */
export function useHomeForm<Values extends object>({ successMessage, ...options }: HomeFormOptions<Values>) {
  const changeHome = useWrite(homeRoutes.change, {
    inlineError: true,
    refreshesHome: true,
    onSuccess: () => toast.success(successMessage),
  });
  return useScreenForm({
    ...options,
    save: body => changeHome.mutateAsync({ body }),
  });
}
