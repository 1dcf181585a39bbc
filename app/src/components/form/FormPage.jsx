import Page from '../molecules/Page';
import InlineForm from './InlineForm';
import LeaveGuard from './LeaveGuard';

export default function FormPage({ children, after, guard = true, ...form }) {
  return (
    <Page>
      <InlineForm {...form}>
        {(formik) => (
          <>
            <LeaveGuard active={guard && formik.dirty} />
            {typeof children === 'function' ? children(formik) : children}
          </>
        )}
      </InlineForm>
      {after}
    </Page>
  );
}
