import App from 'pegwise-frontend/App.js';
import DevMenu from './menu/DevMenu.js';

export default function DevApp({ services }) {
    return (
        <>
            <App services={services} />
            <DevMenu services={services} />
        </>
    );
}
