export const scenarios = [
    { name: 'settings-form', route: { name: 'Settings' } },
    {
        name: 'settings-invalid',
        createSeed: () => ({ settings: { boardW: 52, boardH: 52, pegPitchMm: 2.81 } }),
        route: { name: 'Settings' },
        runSteps: ({ page, getText }) => page.getByLabel(getText('board.width')).fill('101'),
    },
    { name: 'settings-about', route: { name: 'About' } },
    {
        name: 'settings-license',
        route: { name: 'About' },
        runSteps: ({ page }) => page.getByText('beadcolors').click(),
    },
];
