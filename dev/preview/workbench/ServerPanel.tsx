import {useMutation, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {options} from '../options';

interface Status {
  logins: Record<string, string>;
  isSimulating: boolean;
  mails: {
    id: number;
    recipient: string;
    subject: string;
    code: string | null;
  }[];
}

const VISIBLE_MAIL_COUNT = 5;
const server = axios.create({baseURL: `${options.apiUrl}/dev`});

export function ServerPanel() {
  const {data: status, refetch} = useQuery({
    queryKey: ['status'],
    queryFn: async () => (await server.get<Status>('/status')).data,
    refetchInterval: 1000,
  });
  const simulation = useMutation({
    mutationFn: (isEnabled: boolean) => server.put('/simulation', {isEnabled}),
    onSuccess: () => refetch(),
  });

  if (!status) {
    return <aside>Waiting for the server…</aside>;
  }
  return (
    <aside>
      <h1>Kyytitori preview</h1>
      <p>
        Sign in with a test login or any new address. The code arrives below.
      </p>
      <div className="card">
        {Object.entries(status.logins).map(([role, email]) => (
          <p key={role}>
            {role}: <code>{email}</code>
          </p>
        ))}
      </div>
      <label className="card">
        <span>
          <input
            type="checkbox"
            checked={status.isSimulating}
            onChange={({target}) => simulation.mutate(target.checked)}
          />{' '}
          Simulated drivers bid and drive
        </span>
      </label>
      <h2>Mail</h2>
      {status.mails.slice(0, VISIBLE_MAIL_COUNT).map(mail => (
        <div key={mail.id} className="card">
          <p>To {mail.recipient}</p>
          {mail.code ? (
            <p className="code">{mail.code}</p>
          ) : (
            <strong>{mail.subject}</strong>
          )}
        </div>
      ))}
    </aside>
  );
}
