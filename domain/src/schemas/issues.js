/** Reduces a zod issue to a `code` and a `count`, from which a form builds its translated message. */
export function describeIssue(issue) {
  if (issue.code === 'custom' && issue.params?.code) {
    return { code: issue.params.code };
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return issue.minimum === 1 ? { code: 'required' } : { code: 'too_short', count: issue.minimum };
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return { code: 'too_long', count: issue.maximum };
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return { code: 'invalid_email' };
  }
  return { code: issue.code === 'invalid_type' ? 'required' : 'invalid' };
}

/** Translates a zod `issue` with i18next's `t`: from `<feature>.validation`, else from `common.validation`. */
export function translateIssue(issue, t, feature) {
  const { code, count } = describeIssue(issue);
  return t([`${feature}.validation.${code}`, `common.validation.${code}`, 'common.validation.invalid'], {
    count,
  });
}
