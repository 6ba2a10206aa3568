import { createNativeDsp } from '../../../src/services/nativeDsp';
import { dspTrace } from '../dspTrace';
import { dspBinding } from '../host';

export default (pcm: number[]) => dspTrace(createNativeDsp(dspBinding), pcm);
