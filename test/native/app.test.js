import { act, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { AppState, BackHandler } from "react-native";
import { B, C, readings } from "../fixtures/recipes.js";
import { createMemoryStorage } from "../standIns/memoryStorage.js";
import { press, startApp, storageWith, type } from "./phone.js";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.useFakeTimers();

const figure = (name) => screen.getByTestId(`summary-${name}`);

/** The app's live listeners on a system event source, newest first. */
function listenersOn(source) {
  const listeners = new Set();
  jest
    .spyOn(source, "addEventListener")
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => [...listeners].reverse();
}

test("a first recipe is created, edited, and written when the app leaves the foreground", async () => {
  const appStateListeners = listenersOn(AppState);
  const storage = createMemoryStorage();
  await startApp(storage);
  await press("Nova receita");
  await type("Nome da receita", "Primeira");
  await type("Nome do equipamento", "Panela");
  await type("Eficiência", "75");
  await press("Salvar");

  await press("Adicionar");
  for (const entry of Object.entries({
    Nome: "Pilsen",
    Quantidade: "4",
    Potencial: "80",
    Cor: "3,5",
  }))
    await type(...entry);
  await press("Salvar");
  expect(figure("og")).toHaveTextContent("1.046");
  await type("Quilos de Pilsen", "4,5");
  expect(figure("og")).toHaveTextContent("1.052");

  await act(async () =>
    appStateListeners().forEach((listener) => listener("background")),
  );
  expect(
    JSON.parse(storage.items["mosteiro:recipes"]).data[0].fermentables[0].kg,
  ).toBe(4.5);
});

test("every screen and sheet renders", async () => {
  await startApp(
    storageWith({
      ...C,
      styleId: "21A",
      brewLog: readings(27, 1.035, 22.5, 1.042, 20),
    }),
  );
  for (const [control, expected] of [
    [C.name, "Crystal"],
    ["Ajustar cor", "Cor desejada"],
    ["Cancelar", "Pilsen"],
    ["Lúpulos", "Magnum"],
    ["Citra", "10,6 IBU a 80 °C"],
    ["Cancelar", "Magnum"],
    ["Levedura", "FG manual"],
    ["Adicionar", "Atenuação"],
    ["Cancelar", "FG manual"],
    ["Água e volumes", "Água de lavagem"],
    ["Estilo", "21A American IPA"],
    ["Brassagem", "Para onde foi o extrato"],
    ["Calibrar equipamento", "→ 4,5 L/h"],
    ["Cancelar", "Panela cheia"],
    [C.name, "Dados da receita"],
    ["Cancelar", "Panela cheia"],
    ["Voltar", "Nova receita"],
    ["Estilos", "American Lager"],
    ["American Lager", "Sensação na boca"],
    ["Voltar", "Cream Ale"],
    ["Equipamentos", "Novo equipamento"],
    ["Panela 30 L", "Editar equipamento"],
    ["Cancelar", "Novo equipamento"],
    ["Menu de ajustes", "Unidade de cor"],
  ]) {
    await press(control);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  }
  expect(useKeepAwake).toHaveBeenCalled();
});

test("the back button closes a sheet first, and then the editor", async () => {
  const backListeners = listenersOn(BackHandler);
  const pressBack = () =>
    act(async () => void backListeners().some((listener) => listener()));
  await startApp(storageWith(B));
  await press(B.name);
  await press("Pilsen");

  await pressBack();
  expect(screen.queryByText("Editar fermentável")).toBeNull();
  expect(figure("og")).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText("Nova receita")).toBeOnTheScreen();
});

test("a rejected read is told, offers no starting over, and can be tried again", async () => {
  const storage = storageWith(B);
  storage.rejectsReads = true;
  await startApp(storage);
  expect(
    await screen.findByText("Não foi possível ler seus dados"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Começar do zero")).toBeNull();

  storage.rejectsReads = false;
  await press("Tentar de novo");
  expect(await screen.findByText(B.name)).toBeOnTheScreen();
});
