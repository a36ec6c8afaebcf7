import { t } from '../../services/i18n.js';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';
import { Spinner } from './Spinner.jsx';

/** Calls `children` with a query's data. When a refresh fails, the older data stays in view. */
export function Loaded({ query, children }) {
  return (
    <>
      {query.isError && (
        <Notice
          className="m-4"
          actions={
            query.error.code !== 'invalid_input' && (
              <Button small busy={query.isFetching} onClick={() => query.refetch()}>
                {t('common.tryAgain')}
              </Button>
            )
          }
        >
          {query.error.message}
        </Notice>
      )}
      {query.isPending && <Spinner label={t('common.loading')} />}
      {query.data && children(query.data)}
    </>
  );
}
