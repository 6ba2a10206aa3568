export { ApiFailure, failedWith, isWorthRetrying } from './apiFailure';
export { callApi } from './callApi';
export { queryClient } from './queryClient';
