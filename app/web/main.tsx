import './zod';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import './page.css';
import './slips.css';

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
