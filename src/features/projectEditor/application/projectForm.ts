import {
  convertDevanagariDigits,
  createRuleOptions,
  findOrderViolation,
  findScheduleViolations,
  milestoneSchema,
  orderSchema,
  parseTypedCoordinates,
  projectFieldsSchema,
  REVISABLE_TERMS,
  typedAmountSchema,
  type CalendarDate,
  type Project,
  type RuleViolation,
  type WorkType,
} from '@kosmark/domain';
import { z } from 'zod';
import type { ZodForm } from '../../../shared/ui';

const typedNumberSchema = z
  .string()
  .trim()
  .min(1)
  .transform(text => Number(convertDevanagariDigits(text)));

const typedCoordinatesSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const coordinates = parseTypedCoordinates(text);
    if (text && !coordinates) {
      context.addIssue('Type the latitude and then the longitude, such as 17.9012, 73.9481.');
      return z.NEVER;
    }
    return coordinates;
  });

const uncheckedOrderSchema = z.object({
  orderNo: z.string(),
  orderDate: z.string(),
  reason: z.string(),
});

/** Classifies a changed cost or target date. The order fields are validated only for `order`. */
const termChangeSchema = z.discriminatedUnion('kind', [
  uncheckedOrderSchema.extend({ kind: z.enum(['unanswered', 'correction']) }),
  orderSchema.extend({ kind: z.literal('order') }),
]);

const { shape } = projectFieldsSchema;

const projectFormSchema = projectFieldsSchema.omit({ lat: true, lng: true }).extend({
  sanctionedCost: typedAmountSchema,
  coordinates: typedCoordinatesSchema,
  siteRadiusM: typedNumberSchema.pipe(shape.siteRadiusM),
  milestones: z.array(
    milestoneSchema.extend({
      cumulativePct: typedNumberSchema.pipe(milestoneSchema.shape.cumulativePct),
    }),
  ),
  timeExtension: termChangeSchema,
  revisedSanction: termChangeSchema,
});

export type ProjectForm = ZodForm<typeof projectFormSchema>;
export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;

export const siteRadiusSchema = projectFormSchema.shape.siteRadiusM;

export function canHaveAlignment(workType: WorkType | undefined): boolean {
  return workType === 'road' || workType === 'drainage';
}

function findOrderViolations(
  project: Project,
  values: ProjectFormOutput,
  today: CalendarDate,
): RuleViolation[] {
  return REVISABLE_TERMS.flatMap(({ kind, valueField, orderField }) => {
    const order = values[orderField].kind === 'order' ? values[orderField] : undefined;
    const rule = findOrderViolation(project, { kind, newValue: values[valueField], order }, today);
    const path = rule === 'extension_not_later' ? [valueField] : [orderField, 'orderDate'];
    return rule ? [{ rule, path }] : [];
  });
}

/** `editedProject` is undefined for a new project. */
export function createProjectFormSchema(
  editedProject: Project | undefined,
  today: CalendarDate,
): typeof projectFormSchema {
  // An imported project can be assigned before anyone knows where its site is.
  const isLocationOptional = editedProject?.lat === null;
  const coordinates = typedCoordinatesSchema.refine(
    value => value !== null || isLocationOptional,
    'Drop a pin, use your location or type the coordinates.',
  );
  return projectFormSchema.extend({ coordinates }).superRefine((values, context) => {
    const orderViolations = editedProject ? findOrderViolations(editedProject, values, today) : [];
    for (const { rule, path } of [...findScheduleViolations(values), ...orderViolations]) {
      context.addIssue({ code: 'custom', ...createRuleOptions(rule, path) });
    }
    for (const { valueField, orderField } of REVISABLE_TERMS) {
      const isChanged =
        editedProject !== undefined && values[valueField] !== editedProject[valueField];
      if (isChanged && values[orderField].kind === 'unanswered') {
        context.addIssue({
          code: 'custom',
          path: [orderField, 'kind'],
          message: 'Choose one of these.',
        });
      }
    }
  });
}
