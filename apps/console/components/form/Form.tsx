import type { ComponentProps } from 'react';
import type { FormStatus } from '../../lib/forms';
import { FormNotice } from './FormNotice';

export function Form({ form, children, ...props }: { form: FormStatus } & ComponentProps<'form'>) {
  return (
    <form noValidate className="flex flex-col gap-4" onSubmit={form.submit} {...props}>
      <FormNotice form={form} />
      {children}
    </form>
  );
}
