import { authErrors } from '@salpim/contract/auth';
import { ApiError } from '@salpim/contract/client';
import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { getErrorMessage } from '../../lib/errors';
import { goBack } from '../../lib/navigation';
import { useUser } from '../../store/session';
import { signIn } from '../account/session-actions';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignUpForm } from './sign-up-form';
import { SignUpStep } from './SignUpStep';

type Step =
  | { name: 'email'; email?: string }
  | { name: 'code'; email: string }
  | { name: 'sign-up'; email: string; code: string };

// `next` can arrive in a link, so it must not lead out of the app.
const APP_PATH_PATTERN = /^\/[a-z]/;

/** Once signed in, opens the `next` parameter, or returns to the screen that is still below. */
function useLeaveWhenSignedIn(): void {
  const { next } = useLocalSearchParams();
  const user = useUser();
  const isSignedIn = user !== null;
  const isPendingDeletion = Boolean(user?.deletionRequestedAt);

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      if (isPendingDeletion) router.dismissTo('/me');
      else if (typeof next === 'string' && APP_PATH_PATTERN.test(next)) router.replace(next);
      else goBack();
    }, [isSignedIn, isPendingDeletion, next]),
  );
}

export function SignInScreen() {
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [errorMessage, setErrorMessage] = useState<string>();
  // Held here, so that it survives a return to the code step when the code has expired.
  const signUpForm = useSignUpForm();
  useLeaveWhenSignedIn();

  const returnToEmail = () => {
    setErrorMessage(undefined);
    setStep({ name: 'email', email: step.email });
  };
  const attempt = useMutation({
    mutationFn: signIn,
    meta: { handlesErrors: true },
    onMutate: () => setErrorMessage(undefined),
    onError: (error, { email, code }) => {
      const errorCode = error instanceof ApiError ? error.code : undefined;
      if (errorCode === authErrors.sign_up_required.code)
        return setStep({ name: 'sign-up', email, code });
      if (errorCode === authErrors.code_invalid.code) setStep({ name: 'code', email });
      setErrorMessage(getErrorMessage(error));
    },
  });
  const stepProps = { error: errorMessage, isSubmitting: attempt.isPending, onBack: returnToEmail };

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          {...stepProps}
          email={step.email}
          onSubmit={(code) => attempt.mutate({ email: step.email, code, consent: false })}
        />
      );
    case 'sign-up':
      return (
        <SignUpStep
          {...stepProps}
          form={signUpForm}
          onSubmit={(nickname) =>
            attempt.mutate({ email: step.email, code: step.code, nickname, consent: true })
          }
        />
      );
  }
}
