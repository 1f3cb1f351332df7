import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';

interface SignInCode {
  email: string;
  code: string;
}

const POLL_INTERVAL_MS = 2000;
const queryClient = new QueryClient();

async function fetchSignInCodes(): Promise<SignInCode[]> {
  const response = await axios.get<SignInCode[]>('/dev/sign-in-codes');
  return response.data;
}

export function SignInCodeList(): ReactElement {
  const { data: signInCodes = [], isError } = useQuery(
    {
      queryKey: ['signInCodes'],
      queryFn: fetchSignInCodes,
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );

  if (isError) {
    return <p>The development server is not answering.</p>;
  }
  if (signInCodes.length === 0) {
    return <p>No mail is sent in development. Request a code in the app, and it appears here.</p>;
  }
  return (
    <>
      {signInCodes.map(({ email, code }) => (
        <div key={email + code} className="card">
          <strong>{code}</strong>
          <span>{email}</span>
        </div>
      ))}
    </>
  );
}
