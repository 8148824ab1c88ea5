import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  getFocusedRouteNameFromRoute,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { colours } from "../theme.js";
import EditorScreen from "./Editor/EditorScreen.js";
import EquipmentFormScreen from "./Equipment/EquipmentFormScreen.js";
import EquipmentListScreen from "./Equipment/EquipmentListScreen.js";
import MainTabs from "./MainTabs.js";
import NewRecipeScreen from "./Recipes/NewRecipeScreen.js";
import RecipeListScreen from "./Recipes/RecipeListScreen.js";
import SettingsScreen from "./Settings/SettingsScreen.js";
import StyleListScreen from "./Styles/StyleListScreen.js";
import StyleScreen from "./Styles/StyleScreen.js";

const Sections = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const GUIDE = { StyleList: StyleListScreen, Style: StyleScreen };

// The first screen of each stack is its list, the only one that shows the tabs.
const SECTIONS = {
  Receitas: {
    icon: "glass-mug-variant",
    screens: {
      RecipeList: RecipeListScreen,
      NewRecipe: NewRecipeScreen,
      Editor: EditorScreen,
      ...GUIDE,
    },
  },
  Estilos: { icon: "book-open-variant", screens: GUIDE },
  Equipamentos: {
    icon: "pot-steam-outline",
    screens: {
      EquipmentList: EquipmentListScreen,
      EquipmentForm: EquipmentFormScreen,
    },
  },
};

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.ground },
};
const NO_HEADER = { headerShown: false };

function renderTabs({ state, navigation }) {
  const route = state.routes[state.index];
  const [listName] = Object.keys(SECTIONS[route.name].screens);
  if ((getFocusedRouteNameFromRoute(route) ?? listName) !== listName)
    return null;
  return (
    <MainTabs
      sections={SECTIONS}
      current={route.name}
      onChoose={navigation.navigate}
    />
  );
}

export default function Navigation() {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Sections.Navigator screenOptions={NO_HEADER} tabBar={renderTabs}>
        {Object.entries(SECTIONS).map(([section, { screens }]) => (
          <Sections.Screen key={section} name={section}>
            {() => (
              <Stack.Navigator screenOptions={NO_HEADER}>
                {Object.entries(screens).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
                <Stack.Screen name="Settings" component={SettingsScreen} />
              </Stack.Navigator>
            )}
          </Sections.Screen>
        ))}
      </Sections.Navigator>
    </NavigationContainer>
  );
}
