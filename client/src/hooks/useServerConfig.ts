import { useQuery } from '@tanstack/react-query';
import { callApi } from '../api';

/** What the operator has set up. Undefined until it is known. */
export const useServerConfig = () => useQuery({ queryKey: ['config'], queryFn: () => callApi('config', {}) }).data;
