import { existsSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import * as searchBar from '@/components/search/search-bar';
import * as screenTransitions from '@/lib/screen-transitions';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { launchApp } from '@tests/support/test-app';

const { getScreenTransition, TRANSITIONS_BY_ROUTE_NAME } = screenTransitions;

function throwRenderError(): never {
  throw new Error('injected render error');
}

describe('render errors', () => {
  let consoleError: jest.SpyInstance;
  let fault: jest.SpyInstance;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => {
    fault.mockRestore();
    consoleError.mockRestore();
  });

  it('shows the recovery screen in place of the screen that failed', async () => {
    fault = jest.spyOn(searchBar, 'SearchBar').mockImplementation(throwRenderError);

    await renderApp(await launchApp(), '/search');

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the screen again on Try again', async () => {
    fault = jest.spyOn(searchBar, 'SearchBar').mockImplementation(throwRenderError);
    await renderApp(await launchApp(), '/search');
    fault.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Search lessons')).toBeOnTheScreen();
  });

  it('leads to the Library from a screen that keeps failing', async () => {
    fault = jest.spyOn(searchBar, 'SearchBar').mockImplementation(throwRenderError);
    await renderApp(await launchApp(), '/search');

    await pressButton('Go to Library');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });

  it('recovers from an error in the root navigator', async () => {
    fault = jest.spyOn(screenTransitions, 'getScreenTransition').mockImplementation(throwRenderError);
    await renderApp(await launchApp());
    fault.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });
});

describe('unknown link', () => {
  it('leads to the Library', async () => {
    await renderApp(await launchApp(), '/no/such/screen');

    await pressButton('Go to Library');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });
});

describe('screen transitions', () => {
  it('names only routes that exist', () => {
    const routeNames = Object.keys(TRANSITIONS_BY_ROUTE_NAME);

    expect(routeNames.filter((routeName) => !existsSync(`src/app/${routeName}.tsx`))).toEqual([]);
  });

  it('replaces a slide with a fade under Reduce Motion', () => {
    expect(getScreenTransition('review', false).animation).toBe('slide_from_bottom');
    expect(getScreenTransition('review', true).animation).toBe('fade');
  });
});
