import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { App } from '../src/components/app';
import { createServices } from '../src/lib/services';
import { createAppControls } from './app-controls';
import { ControlPanel } from './control-panel/control-panel';
import { createPanelSections } from './control-panel/panel-sections';
import { createDevelopmentDependencies } from './create-development-dependencies';

const launchOptions = globalThis.kneepointLaunchOptions ?? {};
const { dependencies, controls: fakeControls } = createDevelopmentDependencies(launchOptions);
const services = createServices(dependencies);
const controls = { ...fakeControls, app: createAppControls(services.store) };
const sections = createPanelSections(controls);
globalThis.kneepointControls = controls;

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services }),
    launchOptions.isControlPanelHidden ? null : createElement(ControlPanel, { sections }),
  ),
);
