import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Shows the translated message of the ApiError `error`, or nothing when it is null. */
export function ErrorNotice({ error, feature, sx }) {
  const getErrorMessage = useErrorMessage(feature);
  return (
    error && (
      <Notice tone="error" sx={sx}>
        {getErrorMessage(error)}
      </Notice>
    )
  );
}
