import { z } from 'zod';

import type { RootRoutes, TabRoutes } from './types';
import { MAX_MESSAGE_LENGTH } from '../lib/drafts';

type Routes = RootRoutes & TabRoutes;

const id = z.string();
const text = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);
const workType = z.enum(['project', 'task', 'deal', 'company', 'contact']);
const milliseconds = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

// Any app or web page can open a link. It must not set the parameters that only our screens pass,
// such as linkTo or initialValues, because a form would save them without showing them.
const SCHEMAS: Partial<Record<string, z.ZodType<object>>> = {
  Assistant: z.object({ text }),
  Work: z.object({ type: workType }),
  Meeting: z.object({ id, startMs: milliseconds.optional().catch(undefined) }),
  RecordDetail: z.object({ type: workType, id }),
  Hub: z.object({ type: workType.extract(['project', 'company']), id }),
  InboxItem: z.object({ id }),
  DraftForm: z.object({ id }),
  TaskForm: z.object({ title: text }).transform((initialValues) => ({ initialValues })),
} satisfies { [Name in keyof Routes]?: z.ZodType<Routes[Name]> };

/** Returns the route parameters for a link's params, without any unknown or malformed one. */
export function parseLinkParams(routeName: string, params: unknown): object | undefined {
  return SCHEMAS[routeName]?.safeParse(params).data;
}
