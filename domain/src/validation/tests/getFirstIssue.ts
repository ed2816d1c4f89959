/** Returns the rule or zod code of the first issue, or null for a valid input. */
export function getFirstIssue(schema, input) {
  const issue = schema.safeParse(input).error?.issues[0];
  return issue ? (issue.params?.rule ?? issue.code) : null;
}
