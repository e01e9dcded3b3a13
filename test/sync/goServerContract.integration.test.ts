import { startBackend } from '../../dev/launcher/backend';
import { describeServerContract } from './contract/serverContract';

describeServerContract(startBackend);
