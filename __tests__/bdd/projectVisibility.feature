Feature: Project visibility

  Scenario: 4. Unassigned project hidden
    Given a field officer is assigned to project RD/2026/014 but not to project BR/2025/003
    When the officer searches the list for BR/2025/003
    Then project BR/2025/003 is not found
