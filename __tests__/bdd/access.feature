Feature: Access for authorised officials only

  Scenario: 1. Self-registration blocked
    Given no account exists
    When the app opens
    Then only Sign-in is shown, with no self-registration

  Scenario: 12. Viewer read-only
    Given a project exists
    When a viewer opens the project
    Then no edit, update or finance buttons are shown
    And the server rejects a direct write request from the viewer
