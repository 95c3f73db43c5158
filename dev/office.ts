// The back office's command line, handed the local backend and the sample operator.
import { runOffice } from '../office/cli';
import { localDeployment } from './backend/deployment';

void runOffice(localDeployment);
