import { startBackend } from '../../dev/launcher/backend';
import { describeServerContract } from './serverContract';

describeServerContract(startBackend);
