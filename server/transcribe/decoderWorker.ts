// Entry point of the child process that decodes uploads.
import { decodeAudio } from './decodeAudio';
import { serveTasks } from './workerProcess';

serveTasks(decodeAudio);
