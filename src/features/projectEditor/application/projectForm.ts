import {
  convertDevanagariDigits,
  createRuleOptions,
  DEFAULT_SITE_RADIUS_M,
  findOrderViolation,
  findScheduleViolations,
  formatTypedCoordinates,
  getCoordinates,
  milestoneSchema,
  orderSchema,
  parseTypedCoordinates,
  projectFieldsSchema,
  REVISABLE_TERMS,
  typedAmountSchema,
  type CalendarDate,
  type EditProjectInput,
  type Project,
  type RuleViolation,
  type WorkType,
} from '@kosmark/domain';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { formatTypedAmount, type ZodForm } from '../../../shared/ui';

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

/** The answer to "correction or order?". The order's fields are validated only for an order. */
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
type ProjectFormValues = z.input<typeof projectFormSchema>;
type ProjectFormOutput = z.output<typeof projectFormSchema>;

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

export function createInitialValues(
  project: Project | undefined,
  today: CalendarDate,
): DefaultValues<ProjectFormValues> {
  const coordinates = project && getCoordinates(project);
  const termChange = { kind: 'unanswered', orderNo: '', orderDate: today, reason: '' } as const;
  return {
    code: project?.code ?? '',
    name: project?.name ?? '',
    workType: project?.workType,
    scheme: project?.scheme ?? '',
    contractor: project?.contractor ?? '',
    sanctionedCost: project ? formatTypedAmount(project.sanctionedCost) : '',
    startDate: project?.startDate ?? '',
    targetDate: project?.targetDate ?? '',
    coordinates: coordinates ? formatTypedCoordinates(coordinates) : '',
    siteRadiusM: String(project?.siteRadiusM ?? DEFAULT_SITE_RADIUS_M),
    alignmentPoints: project?.alignmentPoints ?? [],
    milestones: formatMilestones(project?.milestones ?? []),
    assignedOfficerIds: project?.assignedOfficerIds ?? [],
    timeExtension: termChange,
    revisedSanction: termChange,
  };
}

export function formatMilestones(
  milestones: Project['milestones'],
): ProjectFormValues['milestones'] {
  return milestones.map(milestone => ({
    ...milestone,
    cumulativePct: String(milestone.cumulativePct),
  }));
}

export function createProjectRequest({
  coordinates,
  timeExtension,
  revisedSanction,
  ...fields
}: ProjectFormOutput): EditProjectInput {
  return {
    ...fields,
    ...coordinates,
    timeExtension: timeExtension.kind === 'order' ? timeExtension : undefined,
    revisedSanction: revisedSanction.kind === 'order' ? revisedSanction : undefined,
  };
}
